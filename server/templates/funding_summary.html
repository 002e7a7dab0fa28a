{% let amount = crate::pages::format_money(funding.get_amount(), *funding.currency, *language) %}
{% let character_count = amount.chars().count() %}
<p class="figure{% if character_count > 19 %} longest{% else if character_count > 12 %} long{% endif %}">{{ amount }}</p>
{% match funding.status %}
{% when FundingStatus::Created %}
<span class="badge warning">{{ language.translate_key("pages.checkout.statuses.created") }}</span>
{% when FundingStatus::Completed %}
<span class="badge success">{{ language.translate_key("pages.checkout.statuses.completed") }}</span>
{% when FundingStatus::Failed %}
<span class="badge error">{{ language.translate_key("pages.checkout.statuses.failed") }}</span>
{% endmatch %}
