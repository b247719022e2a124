"""What a real Celery worker must do on any broker. A subclass provides `broker_url`."""

import pytest

from dev.worker import run_worker_process
from tests.support.polling import wait_until
from tests.support.users import delete_account, sign_in


class WorkerContract:
    @pytest.fixture(scope="class")
    @classmethod
    def worker_client(cls, create_client, dependencies, broker_url):
        with (
            create_client(celery_broker_url=broker_url) as client,
            run_worker_process(client.app.state.context.settings, dependencies.google),
        ):
            yield client

    def test_worker_purges_an_account_and_sends_the_confirmation(self, worker_client, mail_catcher):
        user = sign_in(worker_client)

        delete_account(worker_client, user)

        assert wait_until(lambda: mail_catcher.get_messages(user.email))
        assert delete_account(worker_client, user) == "deleted"

    @pytest.mark.usefixtures("worker_client")
    def test_worker_runs_a_job_whose_message_was_lost(self, client, user):
        # This client's broker is in memory, where no worker listens.
        delete_account(client, user)

        assert wait_until(lambda: delete_account(client, user) == "deleted")
