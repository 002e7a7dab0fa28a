{% extends "base.html" %}
{% import "illustration.html" as illustration %}

{% block title %}{{ language.translate_key("pages.checkout.title") }}{% endblock %}

{% block header %}
<p class="eyebrow" role="heading" aria-level="1">{{ language.translate_key("pages.checkout.title") }}</p>
{% include "funding_summary.html" %}
{% endblock %}

{% block content %}
{% if funding.status == FundingStatus::Created %}
<section class="step">
  <h2>{{ language.translate_key("pages.checkout.account_heading") }}</h2>
  <p class="card multiline" translate="no">{{ config.bank_transfer_instructions }}</p>
</section>
<section class="step">
  <h2>{{ language.translate_key("pages.checkout.reference_heading") }}</h2>
  <div class="voucher">
    <p id="reference" class="code" translate="no">{{ funding.provider_ref }}</p>
    <p class="caption">{{ language.translate_key("pages.checkout.reference_hint") }}</p>
    <button id="copy-reference" class="button" type="button" aria-live="polite" hidden
            data-copied-label="{{ language.translate_key("pages.checkout.copied") }}">
      {{- language.translate_key("pages.checkout.copy") -}}
    </button>
    <script type="module">{{ crate::pages::COPY_SCRIPT|safe }}</script>
  </div>
</section>
<section class="step">
  <h2>{{ language.translate_key("pages.checkout.next_heading") }}</h2>
  <p class="description">{{ language.translate_key("pages.checkout.next_message") }}</p>
</section>
{% else %}
<section class="message">
  {% if funding.status == FundingStatus::Completed %}
  {% call illustration::render("success") %}{% include "icons/bank_check.svg" %}{% endcall %}
  <h2>{{ language.translate_key("pages.checkout.completed_heading") }}</h2>
  <p>{{ language.translate_key("pages.checkout.completed_message") }}</p>
  {% else %}
  {% call illustration::render("error") %}{% include "icons/bank_remove.svg" %}{% endcall %}
  <h2>{{ language.translate_key("pages.checkout.failed_heading") }}</h2>
  <p>{{ language.translate_key("pages.checkout.failed_message") }}</p>
  {% endif %}
</section>
<dl class="card">
  <dt>{{ language.translate_key("pages.checkout.reference") }}</dt>
  <dd translate="no">{{ funding.provider_ref }}</dd>
</dl>
{% endif %}
<div class="actions">
  {% include "app_link.html" %}
  {% if let Some(support_email) = config.support_email %}
  <a class="button secondary" href="mailto:{{ support_email }}?subject={{ funding.provider_ref|urlencode }}">
    {{ language.translate_key("pages.checkout.support") }}
  </a>
  {% endif %}
</div>
{% endblock %}
