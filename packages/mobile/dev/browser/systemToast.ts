// Reports what a phone would do outside the app, where the browser has no equivalent.
const TOAST_DURATION_MS = 4000;

export function showSystemToast(text: string): void {
  const toast = document.createElement('output');
  toast.className = 'system-toast';
  toast.textContent = text;
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}
