<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Sliprow</title>
    <link rel="icon" href="/static/mark.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
  </head>
  <body>
    <header><img src="/static/mark.svg" alt="" width="32" height="32" />Sliprow</header>
    <main>
      {% block heading %}<h1>{{ self.title() }}</h1>{% endblock %}
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete your account</a>
    </footer>
  </body>
</html>
