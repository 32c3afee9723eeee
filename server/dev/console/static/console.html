<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sila dev console</title>
  <link rel="stylesheet" href="/static/page.css" />
  <script type="module" src="/static/console.js"></script>
  <main>
    <h1>Sila dev console</h1>
    <div class="columns">
      <div class="stack">
        <section class="card">
          <h2>Test data</h2>
          <pre id="instructions"></pre>
        </section>
        <section class="card">
          <h2>Simulators</h2>
          <div id="modes" class="stack"></div>
        </section>
        <form class="card" action="/control/invoices">
          <h2>New invoice</h2>
          <div class="row wrap">
            <label>Number <input name="msisdn" value="0790000102" /></label>
            <label>Amount in fils <input name="amountFils" type="number" value="31500" /></label>
            <label>Months ago <input name="monthsAgo" type="number" value="0" /></label>
            <label>Days until due <input name="daysUntilDue" type="number" value="14" /></label>
            <button>Issue</button>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/external-payments">
          <h2>Payment at a store</h2>
          <div class="row">
            <label>Number <input name="msisdn" value="0790000102" /></label>
            <label>Amount in fils <input name="amountFils" type="number" value="10000" /></label>
            <button>Record</button>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/usage">
          <h2>Usage</h2>
          <div class="row">
            <label>Number <input name="msisdn" value="0790000101" /></label>
            <label>Kind (data, minutes, sms) <input name="kind" value="data" /></label>
          </div>
          <div class="row">
            <label>Quantity <input name="quantity" type="number" value="500" /></label>
            <label
              >Unit price in fils <input name="unitPriceFils" type="number" value="10"
            /></label>
            <button>Record</button>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/gifts">
          <h2>Incoming gift</h2>
          <div class="row">
            <label>Number <input name="msisdn" value="0790000101" /></label>
            <label
              >Type (credit, bill, subscription, data) <input name="giftType" value="credit"
            /></label>
          </div>
          <div class="row">
            <label>Amount in fils <input name="amountFils" type="number" value="2000" /></label>
            <label>Data in MB <input name="dataMB" type="number" value="500" /></label>
            <button>Send</button>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/reminders">
          <h2>Notifications</h2>
          <div class="row">
            <button>Send today's reminders</button>
            <a href="/operator-webhook">Webhook events</a>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/vouchers">
          <h2>New voucher</h2>
          <div class="row">
            <label>Value in fils <input name="amountFils" type="number" value="5000" /></label>
            <button>Create</button>
          </div>
          <output class="muted"></output>
        </form>
        <form class="card" action="/control/subscriptions">
          <h2>New unlinked number</h2>
          <div class="row">
            <label>Plan code <input name="planCode" value="lamma_5" /></label>
            <label>Balance in fils <input name="balanceFils" type="number" value="2000" /></label>
            <button>Create</button>
          </div>
          <output class="muted"></output>
        </form>
      </div>
      <section class="card">
        <h2>SMS and mail</h2>
        <div id="messages" class="stack"></div>
      </section>
    </div>
  </main>
</html>
