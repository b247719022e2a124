# One host: Caddy obtains the certificate and forwards to the API. See docs/deployment.md.
name: sliprow

x-server: &server
  build: .
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    DATABASE_URL: postgresql://sliprow:${POSTGRES_PASSWORD:?}@postgres/sliprow
    CELERY_BROKER_URL: redis://redis:6379/0
    MEDIA_STORE_URL: ${MEDIA_STORE_URL:-file:///var/lib/sliprow}
    # The API has no published port, so only Caddy can set X-Forwarded-For.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - media:/var/lib/sliprow
  restart: unless-stopped
  stop_grace_period: 40s
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *server
    command: migrate
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health/ready')
      start_period: 30s

  worker:
    <<: *server
    command: worker

  caddy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to api:8000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - certificates:/data
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: sliprow
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sliprow
      interval: 5s
    restart: unless-stopped

  # Pending jobs are recorded in PostgreSQL, so Redis needs no volume.
  redis:
    image: redis:7
    restart: unless-stopped

volumes:
  certificates:
  database:
  media:
