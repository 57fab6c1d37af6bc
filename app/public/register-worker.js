// The app opens from the worker's cache while a new release is fetched behind it. That release
// takes over at once if the user has not touched the page, and otherwise at the next opening,
// so a reload never costs anyone what they were typing.
let untouched = true;
for (const type of ['pointerdown', 'keydown', 'input']) {
  window.addEventListener(type, () => (untouched = false), { capture: true, once: true });
}

async function keepUpToDate(workers) {
  let isInstalled = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (isInstalled && untouched) window.location.reload();
    isInstalled = true;
  });

  await new Promise((resolve) => window.addEventListener('load', resolve));
  await workers.register('/app/service-worker.js');
  // Where workers are blocked, this never resolves.
  const registration = await workers.ready;

  const takeOver = () => registration.waiting?.postMessage('take over');
  const watchDownload = () => registration.installing?.addEventListener('statechange', takeOver);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  // Chromium puts off a takeover that is asked for while the page is still fetching its files.
  setTimeout(takeOver, 3_000);

  // On a home screen the app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

// Browsers offer workers over HTTPS and on localhost only. The app works without one.
if (navigator.serviceWorker) keepUpToDate(navigator.serviceWorker).catch(console.warn);
