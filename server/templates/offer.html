{% extends "base.html" %}

{% block title %}{{ campaign.title }}{% endblock %}

{% block metadata %}
<meta property="og:site_name" content="{{ brand.name }}">
<meta property="og:title" content="{{ campaign.title }}">
<meta property="og:description" content="{{ campaign.description|truncate(200) }}">
{% if let Some(logo_url) = brand.logo_url %}
<meta property="og:image" content="{{ logo_url }}">
{% endif %}
{% endblock %}

{% block header %}
<p class="brand">
  {% if let Some(logo_url) = brand.logo_url %}
  <img class="logo" src="{{ logo_url }}" alt="">
  {% else if let Some(initial) = brand.name.chars().next() %}
  <span class="logo {{ brand.category.to_value() }}" aria-hidden="true">{{ initial|upper }}</span>
  {% endif %}
  {{ brand.name }}
</p>
<h1>{{ campaign.title }}</h1>
{% endblock %}

{% block content %}
{% if campaign.status == CampaignStatus::Active %}
<section class="voucher">
  <h2>{{ language.translate("pages.offer.instruction") }}</h2>
  <svg class="qr-code" viewBox="0 0 {{ qr_code.size() }} {{ qr_code.size() }}" role="img"
       aria-label="{{ language.translate("pages.offer.qr_code_label") }}">
    <path d="{{ self.build_qr_code_path() }}"/>
  </svg>
  <p class="code" translate="no">{{ code }}</p>
  <p class="caption">{{ language.translate("pages.offer.hint") }}</p>
</section>
{% if !campaign.description.is_empty() %}
<h2>{{ language.translate("pages.offer.about") }}</h2>
<p class="multiline">{{ campaign.description }}</p>
{% endif %}
{% else %}
<section class="message">
  {% include "notice_icon.html" %}
  <h2>{{ language.translate("pages.offer_inactive.title") }}</h2>
  <p>{{ language.translate("pages.offer_inactive.message") }}</p>
</section>
{% endif %}
{% endblock %}
