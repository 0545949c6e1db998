export function SocialButtons(): null {
  return null;
}
