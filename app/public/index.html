<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Korean breaks between words, not inside them. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* Laying this out has the browser find its Korean fonts while it waits for the script. */
      #warm-up {
        visibility: hidden;
        font-family: 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic', sans-serif;
      }
      /* The stack takes a covered screen out of the layout. Its lists would then find that rows have
         no height, and draw hundreds. This hides it just as well, and keeps its layout for the return. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
        }
      }
      /* Every list inside would otherwise take a sideways touch for itself. */
      [data-swipes],
      [data-swipes] * {
        touch-action: pan-y pinch-zoom;
      }
    </style>
  </head>
  <body>
    <noscript>자바스크립트를 켜 주세요. Please turn on JavaScript.</noscript>
    <main id="root">
      <p id="warm-up">청약 1 <b>청약 1</b></p>
    </main>
  </body>
</html>
