{% extends "base.html" %}
{% block title %}Nothing to delete{% endblock %}
{% block content %}
<p class="lead">Sliprow has no account for <strong>{{ email }}</strong>.</p>
<a class="button" href="/delete-account">Try another Google account</a>
{% endblock %}
