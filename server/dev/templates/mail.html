{% extends "base.html" %}
{% block title %}Caught mail{% endblock %}
{% block content %}
<h1>Caught mail</h1>
{% for message in messages | reverse %}
<article>
  <h2>{{ message.subject }}</h2>
  <small>To {{ message.recipient }}</small>
  <pre>{{ message.body }}</pre>
</article>
{% else %}
<p>The server has sent no mail yet. It sends one when an account is deleted or syncing stops.</p>
{% endfor %}
{% endblock %}
