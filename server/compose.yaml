# Runs Lotwerk on one host. The settings come from .env: see .env.example and docs/deployment.md.
name: lotwerk

x-logging: &logging
  driver: local

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://lotwerk:${POSTGRES_PASSWORD:?}@database/lotwerk
    SECRET_KEY: ${SECRET_KEY:?}
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    # Safe only because the server publishes no port and the proxy replaces X-Forwarded-For.
    FORWARDED_ALLOW_IPS: "*"
  logging: *logging

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443"]
    environment:
      API_DOMAIN: ${API_DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *logging

  server:
    <<: *server
    restart: unless-stopped
    # Above the 25 seconds for which the server lets running requests finish.
    stop_grace_period: 30s
    volumes:
      - files:/var/lib/lotwerk/files
    depends_on:
      migrations:
        condition: service_completed_successfully

  migrations:
    <<: *server
    command: alembic upgrade head
    healthcheck:
      disable: true
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    # By default, PostgreSQL logs the values of a row that violates a constraint.
    command: postgres -c log_error_verbosity=terse
    shm_size: 256mb
    environment:
      POSTGRES_USER: lotwerk
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username lotwerk
      interval: 5s
      retries: 24
    logging: *logging

volumes:
  certificates:
  database:
  files:
