{% extends "web/base.html" %}

{% block title %}{{ title }} · Damga{% endblock %}

{% block head %}
<meta property="og:site_name" content="Damga">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ message }}">
{% if image %}<meta property="og:image" content="{{ image.large_url }}">{% endif %}
<style>
  .cover {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 2;
    object-fit: cover;
  }
  .cover + .brand {
    gap: 8px;
    padding: 10px 24px;
    font-size: 1.0625rem;
  }
  .cover + .brand svg {
    width: 26px;
  }
</style>
{% endblock %}

{% block cover %}{% if image %}<img class="cover" src="{{ image.medium_url }}" alt="">{% endif %}{% endblock %}

{% block content %}
<h1>{{ title }}</h1>
<p class="secondary">{{ message }}</p>
{% if app_url %}<a class="button" href="{{ app_url }}">{{ texts.open_in_app }}</a>{% endif %}
{% if menu_path %}<a class="button outlined" href="{{ menu_path }}">{{ texts.see_menu }}</a>{% endif %}
{% endblock %}
