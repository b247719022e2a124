{% extends "base.html" %}
{% block title %}Sign in · Fake Google{% endblock %}
{% block content %}
<small>Fake Google, for development</small>
<h1>Sign in to Sliprow</h1>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ test_logins[0] }}" required />
  <small>Any new address is a new test login.</small>
  {% if asks_for_spreadsheets %}
  <label>
    <input name="allow_spreadsheets" type="checkbox" checked />
    See, edit, create and delete your Google Sheets spreadsheets
  </label>
  {% endif %}
  <button class="primary">Allow</button>
  <button name="cancel" value="true" formnovalidate>Cancel</button>
  <h2>Test logins</h2>
  {% for login in test_logins %}
  <button name="test_login" value="{{ login }}" formnovalidate>{{ login }}</button>
  {% endfor %}
</form>
{% endblock %}
