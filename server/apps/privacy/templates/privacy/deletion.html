{% extends "web/base.html" %}

{% block title %}{{ texts.deletion_title }} · Damga{% endblock %}

{% block content %}
<h1>{{ texts.deletion_title }}</h1>
<p class="secondary">{% if step == "email" %}{{ texts.deletion_message }}{% else %}{{ texts.code_message }}{% endif %}</p>
<form method="post">
  <label>
    {{ texts.email }}
    <input name="email" type="email" value="{{ email }}" autocomplete="email" required{% if step == "code" %} readonly{% endif %}>
  </label>
  {% if step == "code" %}
  <label>
    {{ texts.code }}
    <input name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required>
  </label>
  {% endif %}
  {% if texts.error %}<p class="error" role="alert">{{ texts.error }}</p>{% endif %}
  {% if step == "email" %}
  <button class="button">{{ texts.send_code }}</button>
  {% else %}
  <button class="button destructive">{{ texts.delete }}</button>
  <a class="button outlined" href="?lang={{ language }}">{{ texts.start_again }}</a>
  {% endif %}
</form>
{% endblock %}
