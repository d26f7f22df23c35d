{% extends "web/base.html" %}

{% block title %}{{ title }} · Damga{% endblock %}

{% block head %}
<meta property="og:site_name" content="Damga">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ message }}">
{% if image %}<meta property="og:image" content="{{ image.large_url }}">{% endif %}
<style>
  .cover {
    width: calc(100% + 48px);
    margin: -24px -24px 6px;
    aspect-ratio: 3 / 2;
    border-radius: 23px 23px 0 0;
    object-fit: cover;
  }
</style>
{% endblock %}

{% block content %}
{% if image %}<img class="cover" src="{{ image.medium_url }}" alt="">{% endif %}
<h1>{{ title }}</h1>
<p class="secondary">{{ message }}</p>
{% if app_url %}<a class="button" href="{{ app_url }}">{{ texts.open_in_app }}</a>{% endif %}
{% if menu_path %}<a class="button outlined" href="{{ menu_path }}">{{ texts.see_menu }}</a>{% endif %}
{% endblock %}
