class RecordingSmsSender:
    def __init__(self):
        self.messages = []

    def send_code(self, phone, code):
        self.messages.append((phone, code))

    def get_last_code(self):
        return self.messages[-1][1]


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)
