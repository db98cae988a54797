"""Modules that only the production entries, `sopan.main` and `sopan.worker`, import."""
