# One machine: the exchange and its database. See docs/operating.md.

services:
  tare:
    build: .
    # It needs PROXY_HOPS, since the container listens beyond loopback.
    env_file: .env
    environment:
      # The two containers have their network to themselves.
      DATABASE_URL: postgres://tare:${POSTGRES_PASSWORD}@postgres/tare?sslmode=disable
      ADMIN_HOST: 0.0.0.0
    ports:
      - 127.0.0.1:8080:8080
      - 127.0.0.1:9080:9080
      - 127.0.0.1:9464:9464
    depends_on:
      postgres:
        condition: service_healthy
    stop_grace_period: 30s
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: tare
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?add it to .env}
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tare
      interval: 2s
      retries: 30
    restart: unless-stopped

volumes:
  database:
