{% extends "base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<section class="message">
  {% include "notice_icon.html" %}
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</section>
{% endblock %}
