{% extends "../../templates/base.html" %}
{% import "../../templates/illustration.html" as illustration %}

{% block title %}Test checkout{% endblock %}

{% block header %}
<p class="eyebrow" role="heading" aria-level="1">Test checkout</p>
{% include "../../templates/funding_summary.html" %}
{% endblock %}

{% block content %}
{% let is_open = funding.status == FundingStatus::Created %}
<section class="message">
  {% call illustration::render("primary") %}{% include "../../templates/icons/bank.svg" %}{% endcall %}
  <h2>{% if is_open %}Choose the result{% else %}Result recorded{% endif %}</h2>
  <p>No real money moves.</p>
</section>
{% if is_open %}
<form class="actions" method="post">
  <button class="button" formaction="/dev/checkout/{{ funding.id }}/complete">Complete</button>
  <button class="button secondary" formaction="/dev/checkout/{{ funding.id }}/fail">Fail</button>
</form>
{% else %}
{% include "../../templates/app_link.html" %}
{% endif %}
{% endblock %}
