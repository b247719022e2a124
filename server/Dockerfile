FROM python:3.11-slim AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --no-interaction
COPY src src
RUN poetry build --format wheel && poetry run pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --system --create-home sliprow && install -d -o sliprow /var/lib/sliprow
COPY --from=build /app/.venv /app/.venv
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
USER sliprow
EXPOSE 8000
ENTRYPOINT ["sliprow"]
CMD ["serve", "--host", "0.0.0.0"]
