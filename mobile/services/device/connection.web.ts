export function watchConnection(onChange: (isOnline: boolean) => void): void {
  onChange(navigator.onLine);
  window.addEventListener('online', () => onChange(true));
  window.addEventListener('offline', () => onChange(false));
}
