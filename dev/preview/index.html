<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Morocota preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="panel.css" />
    <script defer src="panel.js"></script>
  </head>
  <body>
    <iframe id="phone" title="Morocota"></iframe>
    <aside>
      <h1>Morocota preview</h1>
      <p id="data-notice"></p>
      <p id="error" role="alert"></p>

      <h2>Last e-mail</h2>
      <output id="email"></output>
      <button id="sign-in">Sign in to the demo account</button>

      <h2>Move a rate</h2>
      <select id="rate-source" aria-label="Rate">
        <option value="BCV_USD">BCV dollar</option>
        <option value="BCV_EUR">BCV euro</option>
        <option value="P2P_USDT">USDT P2P</option>
      </select>
      <button id="raise-rate">+2%</button>
      <button id="lower-rate">−2%</button>

      <h2>Device</h2>
      <label><input id="offline" type="checkbox" /> Offline</label>
      <label><input id="background" type="checkbox" /> In the background</label>
      <label
        ><input id="small" type="checkbox" /> Small screen (320 × 568)</label
      >
      <label>
        Biometric prompt
        <select id="biometrics">
          <option>success</option>
          <option>cancelled</option>
          <option>failed</option>
          <option>unavailable</option>
        </select>
      </label>
      <button id="advance-clock">Skip 5 minutes</button>
      <button id="restart">Restart the app</button>

      <h2>Last link opened</h2>
      <output id="link"></output>
      <h2>Last text shared</h2>
      <output id="share"></output>
      <h2>Last notification</h2>
      <output id="notification"></output>
    </aside>
  </body>
</html>
