{% extends "../../templates/base.html" %}

{% block title %}Test checkout{% endblock %}

{% block header %}
<p class="eyebrow" role="heading" aria-level="1">Test checkout</p>
{% include "../../templates/funding_summary.html" %}
{% endblock %}

{% block content %}
{% if funding.status == FundingStatus::Created %}
<h2>Choose the result</h2>
<p>No real money moves.</p>
<form class="actions" method="post">
  <button class="button" formaction="/dev/checkout/{{ funding.id }}/complete">Complete</button>
  <button class="button secondary" formaction="/dev/checkout/{{ funding.id }}/fail">Fail</button>
</form>
{% else %}
<h2>Result recorded</h2>
<p>Close this page to go back to the app.</p>
{% endif %}
{% endblock %}
