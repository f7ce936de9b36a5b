<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Demitasse call</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: __surface__;
      }
      video {
        position: fixed;
        width: 100%;
        height: 100%;
        object-fit: cover;
        pointer-events: none;
      }
      /* Android's WebView draws a play icon on a video that has no frame yet. */
      video:not(.playing),
      video.concealed {
        opacity: 0;
      }
      #local-video {
        transform: scaleX(-1);
      }
      .in-call #local-video {
        right: 20px;
        bottom: var(--preview-bottom-offset);
        width: min(24vw, 11vh, 160px);
        height: auto;
        aspect-ratio: 3 / 4;
        border: 2px solid __background__;
        border-radius: 16px;
      }
      /* A phone's portrait picture would lose the face if it had to cover a wide window. */
      @media (orientation: landscape) {
        #remote-video {
          object-fit: contain;
        }
      }
    </style>
    <script type="module" src="/room/assets/__scriptName__"></script>
  </head>
  <body>
    <video id="remote-video" aria-hidden="true" autoplay playsinline muted></video>
    <video id="local-video" aria-hidden="true" autoplay playsinline muted></video>
    <audio id="remote-audio" autoplay></audio>
  </body>
</html>
