{% extends "base.html" %}

{% block title %}{{ language.translate("pages.checkout.title") }}{% endblock %}

{% block header %}
<p class="eyebrow" role="heading" aria-level="1">{{ language.translate("pages.checkout.title") }}</p>
{% include "funding_summary.html" %}
{% endblock %}

{% block content %}
{% if funding.status == FundingStatus::Created %}
<h2>{{ language.translate("pages.checkout.account_heading") }}</h2>
<div class="card">
  <p class="multiline" translate="no">{{ config.bank_transfer_instructions }}</p>
</div>
<h2>{{ language.translate("pages.checkout.reference_heading") }}</h2>
<section class="voucher">
  <p class="code" translate="no">{{ funding.provider_ref }}</p>
  <p class="caption">{{ language.translate("pages.checkout.reference_hint") }}</p>
</section>
<h2>{{ language.translate("pages.checkout.next_heading") }}</h2>
<p>{{ language.translate("pages.checkout.next_message") }}</p>
{% else %}
{% if funding.status == FundingStatus::Completed %}
<h2>{{ language.translate("pages.checkout.completed_heading") }}</h2>
<p>{{ language.translate("pages.checkout.completed_message") }}</p>
{% else %}
<h2>{{ language.translate("pages.checkout.failed_heading") }}</h2>
<p>{{ language.translate("pages.checkout.failed_message") }}</p>
{% endif %}
<dl class="details">
  <div>
    <dt>{{ language.translate("pages.checkout.reference") }}</dt>
    <dd translate="no">{{ funding.provider_ref }}</dd>
  </div>
</dl>
{% endif %}
{% if let Some(support_email) = config.support_email %}
<a class="button secondary" href="mailto:{{ support_email }}?subject={{ funding.provider_ref|urlencode }}">
  {{ language.translate("pages.checkout.support") }}
</a>
{% endif %}
{% endblock %}
