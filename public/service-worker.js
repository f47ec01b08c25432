/* global RELEASE */

// Lets the browser app start without a network. It caches the app's own files and no user's data.

// The server generates this script. It changes with every release, which updates this worker.
self.importScripts("release.js");

const CACHE_PREFIX = "lintel-app-";
const CACHE_NAME = CACHE_PREFIX + RELEASE.id;
const NETWORK_TIMEOUT_MS = 3000;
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

const fetchCacheFirst = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

/** Like the server, it answers a navigation that names no file with index.html. */
const findCachedResponse = async (request) => {
  const options = { cacheName: CACHE_NAME, ignoreVary: true, ignoreSearch: true };
  const response = await caches.match(request, options);
  return !response && request.mode === "navigate" ? caches.match("index.html", options) : response;
};

const fetchNetworkFirst = async (request) => {
  const cachedResponse = await findCachedResponse(request);
  if (!cachedResponse) return fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, NETWORK_TIMEOUT_MS, null));
  const response = await Promise.race([fetch(request).catch(() => null), timeout]);
  return response && response.status < 500 ? response : cachedResponse;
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

  const isContentHashed = CONTENT_HASHED_PATH.test(request.url.slice(scope.length));
  event.respondWith(isContentHashed ? fetchCacheFirst(request) : fetchNetworkFirst(request));
});
