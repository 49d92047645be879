import inter400 from '../../generated/Inter-400.woff2';
import inter600 from '../../generated/Inter-600.woff2';
import inter700 from '../../generated/Inter-700.woff2';
import inter800 from '../../generated/Inter-800.woff2';
import ionicons from '../../generated/Ionicons.woff2';

function addFont(family, file, descriptors) {
  const face = new FontFace(family, `url("${file}")`, descriptors);
  document.fonts.add(face);
  return face;
}

// If this fails, a system font stands in.
const loadNow = (face) => face.load().catch(() => {});

loadNow(addFont('ionicons', ionicons, { display: 'block' }));

// On a first visit these wait until text needs them, so that the schedules cross a slow link first.
const areSaved = Boolean(navigator.serviceWorker?.controller);

// One family with real weights, so that Hangul falls back to a system font of the same weight.
const INTER = { 400: inter400, 600: inter600, 700: inter700, 800: inter800 };
for (const [weight, file] of Object.entries(INTER)) {
  const face = addFont('Inter', file, { weight, display: 'swap' });
  if (areSaved) loadNow(face);
}
