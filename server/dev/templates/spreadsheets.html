{% extends "base.html" %}
{% block title %}Spreadsheets{% endblock %}
{% block content %}
<small>Fake Google, for development</small>
<h1>Spreadsheets</h1>
{% for spreadsheet in spreadsheets %}
<p>
  <a href="/spreadsheets/d/{{ spreadsheet.id }}/edit">{{ spreadsheet.title }}</a><br />
  <small>{{ spreadsheet.owner_email }}{{ " · in the trash" if spreadsheet.is_trashed }}</small>
</p>
{% else %}
<p>None yet. Sign in to the app and choose “Create new spreadsheet”.</p>
<script>setTimeout(() => location.reload(), 2000);</script>
{% endfor %}
{% endblock %}
