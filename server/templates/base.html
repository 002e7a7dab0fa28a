<!doctype html>
<html lang="{{ language.tag() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title %}{% endblock %} · Vouchmint</title>
    {% block metadata %}{% endblock %}
    <style>{{ crate::pages::STYLESHEET|safe }}</style>
  </head>
  <body>
    <header>
      <p class="wordmark" lang="en" translate="no">vouchmint</p>
      {% block header %}{% endblock %}
    </header>
    <main>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
