<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Qareeb</title>
    <link rel="icon" href="/assets/assets/logo.svg" />
    <link rel="stylesheet" href="/assets/node_modules/leaflet/dist/leaflet.css" />
    <style>
      @font-face {
        font-family: IBMPlexSansArabic-Regular;
        src: url('/assets/assets/fonts/IBMPlexSansArabic-Regular.ttf');
      }
      @font-face {
        font-family: IBMPlexSansArabic-Medium;
        src: url('/assets/assets/fonts/IBMPlexSansArabic-Medium.ttf');
      }
      @font-face {
        font-family: IBMPlexSansArabic-SemiBold;
        src: url('/assets/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
      }
      @font-face {
        font-family: IBMPlexSansArabic-Bold;
        src: url('/assets/assets/fonts/IBMPlexSansArabic-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      /* A phone has no scroll anchoring, which would keep a list at its end while pages are appended. */
      * {
        overflow-anchor: none;
      }
      #root {
        display: flex;
        flex-direction: column;
        background: #f8efe9;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100% - 48px);
        margin: auto;
        border: 6px solid #3a3330;
        border-radius: 28px;
      }

      /* On a phone, text aligns to the start of the layout whatever its script, and an input has no outline. */
      [dir='rtl'] {
        text-align: right;
      }
      [dir='ltr'] {
        text-align: left;
      }
      #root button,
      [aria-modal] button,
      [dir='auto']:not(input, [class*='r-textAlign']) {
        text-align: inherit;
      }
      /* On a phone, each line of a text has its own direction. */
      [dir='auto'] {
        unicode-bidi: plaintext;
      }
      input,
      textarea {
        outline: none;
      }

      dialog {
        width: 270px;
        padding: 0;
        border: 0;
        border-radius: 14px;
        font:
          15px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      dialog::backdrop {
        background: rgb(0 0 0 / 40%);
      }
      dialog p {
        margin: 18px 16px;
        overflow-wrap: anywhere;
        white-space: pre-line;
        unicode-bidi: plaintext;
      }
      dialog input {
        width: 220px;
        margin-bottom: 16px;
        padding: 8px;
        font: inherit;
      }
      dialog button {
        display: block;
        width: 100%;
        padding: 12px;
        border: 0;
        border-top: 1px solid #ddd;
        background: none;
        color: #1a6fe0;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.previewApiUrl ??= '%API_URL%';

      // A wide window shows this page in a frame, so that the app sees a window of a phone's size.
      if (window.innerWidth > 500) {
        const frame = Object.assign(document.createElement('iframe'), {
          className: 'phone-frame',
          title: 'Qareeb',
          src: location.href,
        });
        document.getElementById('root').append(frame);
      } else {
        document.body.append(
          Object.assign(document.createElement('script'), { src: '/dev/preview/index.bundle?platform=web' }),
        );
      }
    </script>
  </body>
</html>
