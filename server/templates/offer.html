{% extends "base.html" %}
{% import "illustration.html" as illustration %}

{% block title %}{{ campaign.title }}{% endblock %}

{% block metadata %}
<meta name="twitter:card" content="summary">
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ brand.name }}">
<meta property="og:title" content="{{ campaign.title }}">
{% if !campaign.description.is_empty() %}
<meta property="og:description" content="{{ campaign.description|truncate(200) }}">
{% endif %}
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
<h1{% if campaign.title.chars().count() > 40 %} class="long"{% endif %}>{{ campaign.title }}</h1>
{% endblock %}

{% block content %}
{% if campaign.status == CampaignStatus::Active %}
<section class="voucher">
  <h2>{{ language.translate_key("pages.offer.instruction") }}</h2>
  <svg class="qr-code" viewBox="0 0 {{ qr_code.size() }} {{ qr_code.size() }}" role="img"
       aria-label="{{ language.translate_key("pages.offer.qr_code_label") }}">
    <path d="{{ self.build_qr_code_path() }}"/>
  </svg>
  <p class="code" translate="no">{{ code }}</p>
  <p class="caption">{{ language.translate_key("pages.offer.hint") }}</p>
</section>
{% if !campaign.description.is_empty() %}
<section>
  <h2>{{ language.translate_key("pages.offer.about") }}</h2>
  <p class="description multiline">{{ campaign.description }}</p>
</section>
{% endif %}
{% else %}
<section class="message">
  {% call illustration::render("warning") %}{% include "icons/storefront.svg" %}{% endcall %}
  <h2>{{ language.translate_key("pages.offer_inactive.title") }}</h2>
  <p>{{ language.translate_key("pages.offer_inactive.message") }}</p>
</section>
{% endif %}
{% if let Some(website) = brand.website %}
<div class="actions">
  <a class="button secondary" href="{{ website }}" rel="nofollow ugc">{{ language.translate_key("pages.offer.website") }}</a>
</div>
{% endif %}
{% endblock %}
