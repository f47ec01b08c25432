/* global RELEASE */

// Lets the browser app start without the network. It caches the app's own files and no user's data.

// The server generates this script. It changes with every release, which updates this worker.
self.importScripts("release.js");

const CACHE_PREFIX = "lintel-app-";
const CACHE_NAME = CACHE_PREFIX + RELEASE.id;
const CONTENT_HASHED_PATH = /^(_expo|assets)\//;

const precacheRelease = async () => {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(RELEASE.paths);
};

/** Keeps the previous release, because a tab that is still open can load its lazy chunks. */
const deleteOldReleases = async () => {
  const oldNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(oldNames.slice(0, -1).map((name) => caches.delete(name)));
};

/** Like the server, it answers a navigation that names no file with index.html. */
const findCachedResponse = async (request, path) => {
  if (CONTENT_HASHED_PATH.test(path)) return caches.match(request, { ignoreVary: true });
  const options = { cacheName: CACHE_NAME, ignoreVary: true, ignoreSearch: true };
  const response = await caches.match(request, options);
  return !response && request.mode === "navigate" ? caches.match("index.html", options) : response;
};

self.addEventListener("install", (event) => {
  event.waitUntil(precacheRelease().then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => {
  event.waitUntil(deleteOldReleases().then(() => self.clients.claim()));
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { scope } = self.registration;
  if (request.method !== "GET" || !request.url.startsWith(scope)) return;

  const path = request.url.slice(scope.length);
  event.respondWith(
    findCachedResponse(request, path).then((response) => response ?? fetch(request)),
  );
});
