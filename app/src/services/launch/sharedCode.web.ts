let loading: Promise<void> | undefined;

/**
 * The script that lazy screens share, which scripts/build-web.mjs keeps off the
 * first screen. It must have run before any of them is imported.
 */
export function loadSharedCode(): Promise<void> {
  const src = document.querySelector<HTMLMetaElement>(
    'meta[name=shared-code]'
  )?.content;
  loading ??= new Promise((resolve, reject) => {
    if (!src) return resolve();
    const script = Object.assign(document.createElement('script'), { src });
    script.onload = () => resolve();
    script.onerror = () => {
      loading = undefined;
      reject(new Error(`${src} did not load`));
    };
    document.head.append(script);
  });
  return loading;
}
