"""Checks PostgreSQL and Redis, then creates and fills the development database."""

import json
import os
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.db import connection
from psycopg import sql

OPERATOR_USERNAME = "operator"
OPERATOR_PASSWORD = "trigpoint-development"


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis is unreachable. Start it or set REDIS_URL. ({get_first_line(error)})")


def create_database() -> None:
    parameters = connection.get_connection_params()
    try:
        psycopg.connect(**parameters).close()
        return
    except psycopg.OperationalError:
        pass  # The database is missing, or the connection below names the cause.

    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
            server.execute(statement.format(sql.Identifier(parameters["dbname"])))
    except psycopg.OperationalError as error:
        sys.exit(
            f"PostgreSQL is unreachable. Start it or set DATABASE_URL. ({get_first_line(error)})"
        )
    except psycopg.Error as error:
        sys.exit(
            f"PostgreSQL cannot create the database {parameters['dbname']}. "
            f"Set DATABASE_URL to a role with CREATEDB. ({get_first_line(error)})"
        )


def create_operator() -> None:
    users = get_user_model().objects
    if not users.filter(username=OPERATOR_USERNAME).exists():
        users.create_user(OPERATOR_USERNAME, password=OPERATOR_PASSWORD, is_staff=True)


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "config.settings"
    django.setup()
    check_redis()
    create_database()
    call_command("migrate", verbosity=0)
    call_command("load_gazetteer")
    create_operator()
    for arguments in json.loads(sys.argv[1]):
        call_command(*arguments)


if __name__ == "__main__":
    main()
