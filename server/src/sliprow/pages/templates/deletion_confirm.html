{% extends "base.html" %}
{% block title %}Delete all your data?{% endblock %}
{% block content %}
<p class="lead">This deletes the account of <strong>{{ email }}</strong> and its images. It can't be undone.</p>
<form method="post" action="/delete-account">
  <input type="hidden" name="ticket" value="{{ ticket }}" />
  <div class="card">
    <label class="choice">
      <input type="checkbox" name="clear_rows" {{ "checked" if clear_rows }} />
      <span>
        Also remove Sliprow's rows from my spreadsheet
        <span class="caption">Rows that you keep lose their image links.</span>
      </span>
    </label>
  </div>
  <label class="field">
    Type {{ confirmation_word }} to confirm
    <input name="confirmation" autocomplete="off" autocapitalize="characters" required />
  </label>
  {% if is_mistyped %}
  <p class="caption error" role="alert">That doesn't match. Type {{ confirmation_word }}.</p>
  {% endif %}
  <button class="button destructive">Delete all my data</button>
  <a class="button text" href="/delete-account">Cancel</a>
</form>
{% endblock %}
