{% extends "base.html" %}
{% import "illustration.html" as illustration %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<section class="message">
  {% call illustration::render("primary") %}
  {% match key %}
  {% when "pages.link_unavailable" %}{% include "icons/cloud_off.svg" %}
  {% when "pages.checkout_not_found" %}{% include "icons/bank.svg" %}
  {% when "pages.statement_expired" %}{% include "icons/clock.svg" %}
  {% else %}{% include "icons/link_off.svg" %}
  {% endmatch %}
  {% endcall %}
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</section>
{% match key %}
{% when "pages.link_unavailable" %}
<a class="button" href="">{{ language.translate_key("pages.actions.retry") }}</a>
{% when "pages.checkout_not_found" | "pages.statement_expired" %}
{% include "app_link.html" %}
{% else %}
{% endmatch %}
{% endblock %}
