{% extends "base.html" %}
{% block title %}This image is no longer here{% endblock %}
{% block content %}
<p class="lead">It was deleted in Sliprow, or the link is incomplete.</p>
{% endblock %}
