// The app opens from the worker's cache while a new release is fetched behind it. That release
// takes over at once if the user has not touched the page, and otherwise at the next opening,
// so a reload never costs anyone what they were typing.
async function keepUpToDate(workers) {
  let untouched = true;
  for (const type of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(type, () => (untouched = false), { capture: true, once: true });
  }
  if (workers.controller) {
    workers.addEventListener('controllerchange', () => untouched && window.location.reload());
  }

  await workers.register('/app/service-worker.js');
  const registration = await workers.ready;
  const takeOver = () => untouched && registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  const watchDownload = () => registration.installing?.addEventListener('statechange', takeOver);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  takeOver();

  // On a home screen the app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

// Browsers offer workers over HTTPS and on localhost only. The app works without one.
window.addEventListener('load', () => {
  if (navigator.serviceWorker) keepUpToDate(navigator.serviceWorker).catch(console.warn);
});
