{% extends "web/base.html" %}

{% block title %}{{ texts.unknown_code_title }} · Damga{% endblock %}

{% block content %}
<h1>{{ texts.unknown_code_title }}</h1>
<p class="secondary">{{ texts.unknown_code_message }}</p>
<form action="/t">
  <input type="hidden" name="lang" value="{{ language }}">
  <label>
    {{ texts.table_code }}
    <input name="code" value="{{ typed_code|slice:':16' }}" maxlength="16" autocapitalize="characters" autocomplete="off" spellcheck="false" required>
  </label>
  <button class="button">{{ texts.see_menu }}</button>
</form>
{% endblock %}
