{% extends "base.html" %}
{% block title %}This sign-in has expired{% endblock %}
{% block content %}
<p class="lead">Nothing has changed. Close this page and sign in again from where you started.</p>
{% endblock %}
