{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="lead">
  You can do this here, or in the app under Settings, Delete all my data. Sign in first, so that we
  know which account is yours.
</p>
<h2>What is deleted</h2>
<ul class="card">
  <li>Your account, and Sliprow's access to your Google account</li>
  <li>Every image and export that we hold for you</li>
  <li>The copy on your phone, the next time the app connects</li>
  <li>If you choose, the rows that Sliprow added to your spreadsheet</li>
</ul>
<h2>What stays</h2>
<ul class="card">
  <li>The spreadsheet itself, in your Google Drive</li>
  <li>A random number that tells your phones the account is gone</li>
</ul>
<form method="post" action="/delete-account/sign-in">
  <button class="button">Continue with Google</button>
  {% if is_retry %}
  <p class="caption error" role="alert">We couldn't confirm who you are. Try again.</p>
  {% endif %}
</form>
{% endblock %}
