{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<p class="lead">
  Sliprow puts what you capture into your own Google spreadsheet. We don't sell your data, show ads
  or train models on it.
</p>

<h2>What our server keeps</h2>
<ul class="card">
  <li>
    <strong>Your account</strong>
    <span class="caption">Your email address, your Google account's id, which spreadsheets you linked and their time zone, and a record of each signed-in phone.</span>
  </li>
  <li>
    <strong>Access to Google Sheets</strong>
    <span class="caption">Stored encrypted. Google's permission covers all your spreadsheets; Sliprow opens only those you create or link in the app.</span>
  </li>
  <li>
    <strong>Images of receipts and cards</strong>
    <span class="caption">Kept without location or camera details until you delete them. An image that you never save is deleted after {{ unsaved_media_retention_days }} days. Text is read from images on our own server.</span>
  </li>
  <li>
    <strong>The ids of the rows we added</strong>
    <span class="caption">So that we can remove those rows, and only those, if you ask. Not what is in them.</span>
  </li>
  <li>
    <strong>Exports that you ask for</strong>
    <span class="caption">Each link works for {{ export_lifetime_hours }} hours, for anyone who has it. Then the file is deleted.</span>
  </li>
</ul>

<h2>What only passes through</h2>
<ul class="card">
  <li>
    <strong>Receipt and card details, messages, contacts and transactions</strong>
    <span class="caption">They travel encrypted between your phone, our server and your spreadsheet. Apart from your exports, our server doesn't store or log them.</span>
  </li>
</ul>

<h2>On your phone</h2>
<ul class="card">
  <li>
    <strong>Every permission is optional</strong>
    <span class="caption">Camera and photos are for the images you choose. Messages and contacts are read only after you turn on their sync. One-time codes and full card numbers that Sliprow recognises in a message are hidden before it leaves your phone.</span>
  </li>
</ul>

<h2>Who else can see it</h2>
<ul class="card">
  <li>
    <strong>People you share your spreadsheet with</strong>
    <span class="caption">They see its rows and can open its image links. The links can't be guessed and are hidden from search engines, but need no sign-in.</span>
  </li>
  <li>
    <strong>Google</strong>
    <span class="caption">It signs you in and holds your spreadsheet. Our use of information from Google APIs follows the <a href="https://developers.google.com/terms/api-services-user-data-policy">Google API Services User Data Policy</a>, including its Limited Use requirements.</span>
  </li>
  <li>
    <strong>Sentry</strong>
    <span class="caption">It may receive crash reports from the app. They hold no receipt, message or contact.</span>
  </li>
  <li>
    <strong>Our hosting and mail providers</strong>
    <span class="caption">We email you only if syncing stops, and when your account has been deleted.</span>
  </li>
</ul>

<h2>Deleting your data</h2>
<div class="card">
  <p>
    Use Settings, Delete all my data in the app, or <a href="/delete-account">delete your account
    here</a>. We remove everything above and give up our access to your Google account. Only a
    random number stays, which tells your other phones to erase their copy. Our backups keep a copy
    until they expire.
  </p>
  <p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</div>
{% endblock %}
