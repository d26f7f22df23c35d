"""The favourites API. It resolves targets, so it sits above the apps that own them."""
