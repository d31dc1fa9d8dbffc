// Runs in the page before the app, and counts what a test cannot catch by looking.
const observed = (window.observed = { fixes: 0, tones: 0, flashes: 0, requestsOpen: 0 });

const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
navigator.geolocation.watchPosition = (hear, ...rest) =>
  watch(
    (position) => {
      hear(position);
      observed.fixes++;
    },
    ...rest,
  );

const { send } = XMLHttpRequest.prototype;
XMLHttpRequest.prototype.send = function (body) {
  observed.requestsOpen++;
  this.addEventListener('loadend', () => observed.requestsOpen--);
  send.call(this, body);
};

const { play } = HTMLMediaElement.prototype;
HTMLMediaElement.prototype.play = function () {
  // A muted player runs beside the voice.
  if (!this.muted) observed.tones++;
  return play.call(this);
};

let shown = null;
new MutationObserver(() => {
  const flash = document.querySelector('[data-testid="red-flash"]');
  if (flash && flash !== shown) observed.flashes++;
  shown = flash;
}).observe(document, { childList: true, subtree: true });
