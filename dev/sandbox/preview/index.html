<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tare sandbox</title>
    <link rel="icon" href="assets/images/logo.svg" />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="controls.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <div class="phone">
      <p id="app-status" class="hint">
        Building the app. The first build takes a minute or two.
      </p>
      <iframe
        id="app"
        title="Tare"
        allow="clipboard-read; clipboard-write"
        hidden
      ></iframe>
    </div>

    <main>
      <header>
        <img src="assets/images/logo.svg" alt="" width="40" height="40" />
        <div>
          <h1>Tare sandbox</h1>
          <p id="summary" class="hint"></p>
        </div>
      </header>

      <div class="column">
        <section aria-labelledby="mail-title">
          <h2 id="mail-title">Mail</h2>
          <ul
            id="mail"
            data-empty="Nothing yet. Sign up in the app, and your code arrives here."
          ></ul>
        </section>

        <section aria-labelledby="logins-title">
          <h2 id="logins-title">Test logins</h2>
          <ul
            id="logins"
            data-empty="An empty sandbox has none. Sign up in the app."
          ></ul>
        </section>

        <section aria-labelledby="operators-title">
          <h2 id="operators-title">
            Operators <a id="console" target="_blank">Open the console</a>
          </h2>
          <ul id="operators"></ul>
        </section>

        <form id="two-factor" aria-labelledby="two-factor-title">
          <h2 id="two-factor-title">2FA code</h2>
          <div class="fields">
            <label
              >Key from the app, or a test login's email
              <input
                name="secret"
                list="secrets"
                required
                autocomplete="off"
                spellcheck="false"
            /></label>
            <button>Get code</button>
          </div>
          <datalist id="secrets"></datalist>
          <output></output>
        </form>
      </div>

      <div class="column">
        <form id="deposit" aria-labelledby="deposit-title">
          <h2 id="deposit-title">Send a deposit</h2>
          <p class="hint">
            Open Deposit in the app, and its address appears here.
          </p>
          <label
            >To
            <select name="target" required></select
          ></label>
          <p id="deposit-address" class="hint"></p>
          <div class="fields">
            <label
              >Amount
              <input
                name="amount"
                value="1000"
                inputmode="decimal"
                required
                autocomplete="off"
            /></label>
            <button>Send</button>
          </div>
          <output></output>
        </form>

        <form id="price" aria-labelledby="price-title">
          <h2 id="price-title">Move a price <span id="price-now"></span></h2>
          <div class="fields">
            <label
              >Asset
              <select name="asset"></select
            ></label>
            <label
              >Price in USDT
              <input name="price" inputmode="decimal" autocomplete="off"
            /></label>
            <button>Set</button>
          </div>
          <div class="chips">
            <button value="0.9">−10%</button>
            <button value="0.98">−2%</button>
            <button value="1.02">+2%</button>
            <button value="1.1">+10%</button>
          </div>
          <button value="crash" class="danger">Crash 20%</button>
          <output></output>
        </form>

        <form id="withdrawals" aria-labelledby="withdrawals-title">
          <h2 id="withdrawals-title">How withdrawals end</h2>
          <div class="chips">
            <button value="complete">Complete</button>
            <button value="fail">Fail</button>
            <button value="hang">Hang</button>
          </div>
          <output></output>
        </form>

        <form id="clock" aria-labelledby="clock-title">
          <h2 id="clock-title">Move the clock <span id="clock-now"></span></h2>
          <div class="chips">
            <button value="15">+15 min</button>
            <button value="480">+8 hours</button>
            <button value="1440">+1 day</button>
            <button value="7200">+5 days</button>
          </div>
          <output></output>
        </form>

        <form id="identity" aria-labelledby="identity-title">
          <h2 id="identity-title">Identity checks</h2>
          <ul data-empty="None waiting. Send one from Account in the app."></ul>
          <output></output>
        </form>
      </div>
    </main>
  </body>
</html>
