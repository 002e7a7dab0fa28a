<!doctype html>
<html lang="{{ language.tag() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#edf0f5" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#04050a" media="(prefers-color-scheme: dark)">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title %}{% endblock %} · Vouchmint</title>
    <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "icons/favicon.svg" %}{% endfilter %}">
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
