<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hasu</title>
    <link rel="icon" href="/assets/brand/mark.svg" />
    <link rel="stylesheet" href="/styles.css" />
    <style>
      @font-face {
        font-family: PretendardJP-Regular;
        src: url('/assets/fonts/PretendardJP-Regular.otf');
      }
      @font-face {
        font-family: PretendardJP-SemiBold;
        src: url('/assets/fonts/PretendardJP-SemiBold.otf');
      }
      @font-face {
        font-family: PretendardJP-Bold;
        src: url('/assets/fonts/PretendardJP-Bold.otf');
      }
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #dde0e5;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* A phone draws no focus ring around a text field and no permanent scroll bar. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /* As on a phone, a multi-line field grows with its text and a switch keeps its thumb colour. */
      textarea {
        field-sizing: content;
      }
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root" data-server-url="{{serverUrl}}"></div>
    <script src="{{bundleUrl}}"></script>
  </body>
</html>
