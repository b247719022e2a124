<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %}</title>
    <style>
      :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
      body { max-width: 28rem; margin: 0 auto; padding: 24px; }
      h1 { margin: 8px 0 16px; font-size: 1.5rem; }
      h2 { margin: 24px 0 8px; font-size: 1rem; }
      small { color: light-dark(#5e5e64, #a8a4b2); }
      label { display: block; margin: 16px 0 4px; }
      pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
      input[type='email'], button {
        box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 16px; font: inherit;
        border: 1px solid #8a8694; border-radius: 8px; background: none;
      }
      button { margin-top: 8px; cursor: pointer; }
      button.primary { margin-top: 16px; border: 0; background: #1d5fad; color: white; }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
