{% extends "base.html" %}
{% block title %}We're deleting your data{% endblock %}
{% block content %}
<p class="lead">
  Your account is closed and your image links no longer open. We'll email
  <strong>{{ email }}</strong> when everything is gone. You can close this page.
</p>
{% endblock %}
