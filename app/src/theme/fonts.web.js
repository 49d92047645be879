import inter400 from '../../generated/Inter-400.woff2';
import inter600 from '../../generated/Inter-600.woff2';
import inter700 from '../../generated/Inter-700.woff2';
import inter800 from '../../generated/Inter-800.woff2';
import ionicons from '../../generated/Ionicons.woff2';

// On a first visit each waits until it is needed, so that the script and the schedules come first.
const areSaved = Boolean(navigator.serviceWorker?.controller);

function addFont(family, file, descriptors) {
  const face = new FontFace(family, `url("${file}")`, descriptors);
  document.fonts.add(face);
  // If this fails, a system font stands in.
  if (areSaved) face.load().catch(() => {});
}

addFont('ionicons', ionicons, { display: 'block' });

// One family with real weights, so that Hangul falls back to a system font of the same weight.
// With a range, the browser does not first try each Korean text in Inter.
const BELOW_HANGUL = 'U+0-30FF';
const INTER = { 400: inter400, 600: inter600, 700: inter700, 800: inter800 };
for (const [weight, file] of Object.entries(INTER)) {
  addFont('Inter', file, { weight, display: 'swap', unicodeRange: BELOW_HANGUL });
}
