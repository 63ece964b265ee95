<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tare</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        /* As on a phone, a long word wraps instead of widening its box. */
        min-width: 0;
        scrollbar-width: none;
      }
      input,
      textarea,
      [tabindex="-1"] {
        outline: none;
      }

      /* What the phone's system draws: the home bar, prompts and toasts. */
      @media (min-height: 800px) {
        body::after {
          content: "";
          position: fixed;
          z-index: 10000;
          inset: auto calc(50% - 67px) 8px;
          height: 5px;
          border-radius: 3px;
          background: white;
          mix-blend-mode: difference;
          pointer-events: none;
        }
      }
      dialog {
        width: 270px;
        padding: 0;
        border: 0;
        border-radius: 14px;
        font: 15px Inter-SemiBold;
        text-align: center;
      }
      dialog::backdrop {
        background: #0006;
      }
      dialog p {
        margin: 20px 16px;
      }
      dialog button {
        width: 100%;
        height: 44px;
        border: 0;
        border-top: 1px solid #8884;
        background: none;
        color: #0a84ff;
        font: 16px Inter-Regular;
      }
      output {
        white-space: pre-line;
        position: fixed;
        z-index: 10000;
        inset: auto 24px 110px;
        width: fit-content;
        margin: auto;
        padding: 10px 16px;
        border-radius: 20px;
        background: #3a3a3cf2;
        color: white;
        font: 14px Inter-Regular;
        text-align: center;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="bundle.js"></script>
  </body>
</html>
