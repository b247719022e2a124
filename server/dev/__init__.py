"""Development tooling. The built package contains none of it."""
