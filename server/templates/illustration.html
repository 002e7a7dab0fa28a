{# The two tilted cards of the app's empty states. The body of the call is the icon. #}
{% macro render(tone) %}
<div class="illustration" aria-hidden="true">
  <div class="back-card"></div>
  <div class="front-card"><span class="icon {{ tone }}">{{ caller() }}</span></div>
</div>
{% endmacro %}
