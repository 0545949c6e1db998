const KEY = 'gym.token';

// Another tab signed in or out: this one must not go on as the old person.
window.addEventListener('storage', (event) => {
  if (event.key === KEY) window.location.reload();
});

export const vault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> =>
    localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
