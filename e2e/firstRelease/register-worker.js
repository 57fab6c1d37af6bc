// The app opens from the worker's cache while a new release is fetched behind it. That release
// takes over at once if the user has not touched the page, and otherwise at the next opening,
// so a reload never costs anyone what they were typing.
let untouched = true;
for (const type of ['pointerdown', 'keydown', 'input']) {
  window.addEventListener(type, () => (untouched = false), { capture: true, once: true });
}

async function keepUpToDate(workers) {
  const registration = await workers.register('/app/service-worker.js');
  // Where workers are blocked, this never resolves.
  await workers.ready;

  function showNewRelease({ target: worker }) {
    if (worker.state === 'installed' && untouched) window.location.reload();
  }
  const watchDownload = () =>
    registration.installing?.addEventListener('statechange', showNewRelease);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();

  // On a home screen the app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

// Browsers offer workers over HTTPS and on localhost only. The app works without one.
window.addEventListener('load', () => {
  if (navigator.serviceWorker) keepUpToDate(navigator.serviceWorker).catch(console.warn);
});
