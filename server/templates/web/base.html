{% comment %}
The frame of every web page. Context: `language` ("tr" or "en").
Blocks: title, head, body (the whole page) or cover and content (a centred card).
{% endcomment %}<!doctype html>
<html lang="{{ language|default:'tr' }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#F3F4F7" media="(prefers-color-scheme: light)">
<meta name="theme-color" content="#0B0E14" media="(prefers-color-scheme: dark)">
<link rel="icon" href="data:,">
<title>{% block title %}Damga{% endblock %}</title>
<style>{% include "web/base.css" %}</style>
{% block head %}{% endblock %}
</head>
<body>
{% block body %}
<main class="page centered">
  <div class="card panel">
    <header class="masthead">{% block cover %}{% endblock %}{% include "web/brand.html" %}</header>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
</body>
</html>
