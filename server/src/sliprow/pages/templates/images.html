{% extends "base.html" %}
{% block title %}{{ "Image" if tokens | length == 1 else "Images" }}{% endblock %}
{% block heading %}{% endblock %}
{% block content %}
{% for token in tokens %}
<figure>
  <a href="/images/{{ token }}/image.jpg">
    <img src="/images/{{ token }}/image.jpg" alt="Image {{ loop.index }} of {{ loop.length }}" />
  </a>
  {% if loop.length > 1 %}
  <figcaption class="caption">{{ loop.index }} of {{ loop.length }}</figcaption>
  {% endif %}
</figure>
{% endfor %}
<p class="caption">Anyone with this link can open it until you delete the item in Sliprow.</p>
{% endblock %}
