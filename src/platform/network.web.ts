const { connection } = navigator as Navigator & { connection?: EventTarget & { type?: string } };

export function watchNetwork(_serverUrl: string, onChange: (link: { cellular: boolean }) => void): void {
  const report = (): void => onChange({ cellular: connection?.type === "cellular" });
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  connection?.addEventListener("change", report);
  report();
}
